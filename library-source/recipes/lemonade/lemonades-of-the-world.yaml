- id: citron-presse
  name: Citron Pressé
  aliases: [French Lemonade]
  sourceId: traditional
  tags: [Regional, Classic, Sour, Citrus]
  glass: Highball
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: lemon juice, amount: 45, unit: ml, note: Just squeezed }
    - { name: superfine sugar, amount: 2, unit: tbsp }
    - { name: water, amount: 210, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Pour the lemon juice over a couple of ice cubes in a tall glass and put the lemon slice on the rim.
    - Set it on a saucer with a long spoon, the sugar in a bowl and the water in a small carafe.
    - At the table, stir in sugar and add water by turns, sipping as you go, until it suits you.
  servingTip: Keep topping it up from the carafe, and one glass will last through a whole newspaper.
  info: In a French café, limonade is a clear bottled soda, and this is what to ask for if you want real lemon. It arrives unmixed, so no two people drink quite the same thing.
  illustrationSpec:
    colors: ['#FDFBE4', '#F8EA92']
    texture: cloudy
    ice: cubed
    garnishes: [lemon-wheel]

- id: turkish-limonata
  name: Turkish Limonata
  aliases: [Turkish Lemonade]
  sourceId: traditional
  tags: [Regional, Citrus, Herbal, Make ahead, Kid-friendly]
  glass: Collins
  servings: 6
  prepMinutes: 140
  ingredients:
    - { name: lemon, amount: 480, unit: g, note: 'Unwaxed, plus slices to garnish' }
    - { name: orange, amount: 150, unit: g, note: Scrubbed }
    - { name: mint, amount: 6, unit: g, note: 'Leaves, plus sprigs to garnish' }
    - { name: sugar, amount: 180, unit: g }
    - { name: water, amount: 1200, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
  steps:
    - Grate the zest of the lemons and orange into a bowl with the sugar and mint leaves.
    - Knead with your hands for 5 minutes, until you have a damp, deep yellow paste.
    - Squeeze all of the fruit over it, add the water and stir until the sugar dissolves.
    - Refrigerate for 2 hours, then strain through cheesecloth.
    - Serve with a little ice, a slice of lemon and fresh mint.
  servingTip: Istanbul's old pastry shops pour it with a cheese poğaça or a slice of cake.
  info: Kneading is the secret of its strong color and almost candied aroma, and the orange deepens both. Wear gloves if you have any small cuts on your hands.
  illustrationSpec:
    colors: ['#FFF08E', '#FDD835']
    texture: cloudy
    ice: cubed
    garnishes: [mint, lemon-wheel]
    effects: [straw]

- id: cherbet
  name: Cherbet
  aliases: [Algerian Lemonade]
  sourceId: traditional
  tags: [Regional, Floral, Citrus, Holiday, Kid-friendly]
  glass: Tumbler
  servings: 5
  prepMinutes: 70
  ingredients:
    - { name: lemon juice, amount: 150, unit: ml }
    - { name: milk, amount: 105, unit: ml, note: Very cold }
    - { name: orange flower water, amount: 2, unit: tsp }
    - { name: sugar, amount: 135, unit: g }
    - { name: vanilla extract, amount: 0.25, unit: tsp, note: Alcohol-free, isOptional: true }
    - { name: water, amount: 960, unit: ml }
    - { name: lemon, amount: 5, unit: slice, note: To garnish, isOptional: true }
    - { name: mint, amount: 5, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Whisk the sugar into the water until clear, then add the lemon juice, orange flower water and vanilla.
    - Refrigerate for 60 minutes. The lemonade must be cold and fully diluted before it meets the milk.
    - Pour in the milk in a thread, whisking briskly, so that it clouds the drink evenly instead of forming curds.
    - Serve right away with the lemon slices and mint.
  servingTip: Put it on the iftar table with chorba and crisp bourek.
  info: During Ramadan, Algerian street stalls sell cherbet in knotted plastic bags, and the citrus town of Boufarik is famous for it. The little bit of milk softens the acid without making it rich.
  illustrationSpec:
    colors: ['#FFFDE8', '#FBF2B4']
    texture: cloudy
    garnishes: [lemon-wheel, mint]

- id: tunisian-citronnade
  name: Tunisian Citronnade
  aliases: [Tunisian Lemonade]
  sourceId: traditional
  tags: [Regional, Citrus, Bitter, Make ahead]
  glass: Highball
  servings: 6
  prepMinutes: 195
  ingredients:
    - { name: lemon, amount: 450, unit: g, note: 'Unwaxed, plus slices to garnish' }
    - { name: sugar, amount: 185, unit: g }
    - { name: vanilla extract, amount: 1, unit: tsp }
    - { name: water, amount: 1320, unit: ml }
    - { name: ice, unit: to_taste }
  steps:
    - Cut the peel and pith from half of the lemons and leave the others unpeeled. Quarter them all and remove every seed.
    - Simmer the fruit with the sugar and a third of the water, covered, for 20 minutes, until the rind is tender.
    - Add another third of the water and cool for 30 minutes, since hot liquid can blow the lid off a blender.
    - Blend for 1 minute, press through a fine sieve and stir in the vanilla and the last of the water.
    - Chill for 2 hours and serve over ice with a slice of lemon.
  servingTip: Dunk hard almond croquants in it, as they do in the cafés of Tunis.
  info: Using the whole fruit makes citronnade opaque and velvety, with the gentle bitterness of marmalade. Many families add orange flower water, and some blend in a spoonful of almond paste.
  illustrationSpec:
    colors: ['#FFF5AC', '#FAE160']
    texture: creamy
    ice: cubed
    garnishes: [lemon-wheel]

- id: sharbat-e-ablimoo
  name: Sharbat-e Ablimoo
  aliases: [Persian Limeade]
  sourceId: traditional
  tags: [Regional, Limeade, Floral, Make ahead, Kid-friendly]
  glass: Collins
  servings: 8
  prepMinutes: 65
  ingredients:
    - { name: lime juice, amount: 210, unit: ml, note: Strained }
    - { name: rose water, amount: 1, unit: tbsp }
    - { name: sugar, amount: 240, unit: g }
    - { name: water, amount: 150, unit: ml, note: For the syrup }
    - { name: water, amount: 1680, unit: ml, note: 'Cold, to serve' }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 8, unit: slice, note: To garnish, isOptional: true }
    - { name: dried rose petals, unit: to_taste, note: To garnish, isOptional: true }
  steps:
    - Boil the sugar with the water for the syrup for 8 minutes, until it falls from the spoon in slow drops.
    - Add the lime juice, let it just return to a simmer and take it off the heat.
    - Cool for 45 minutes, then add the rose water, whose scent would be lost in a hot pan.
    - Pour syrup into each glass, add ice and trickle in three to four times as much cold water, so that the layers stay apart.
    - Garnish with the lime slices and rose petals.
  servingTip: Present it unstirred to a guest who has crossed town in the heat; the clink of the spoon is part of the welcome.
  info: Iranian households keep a bottle of lime syrup ready all summer, and it lasts for a month in the refrigerator. Small, seedy Key limes are the nearest thing to the limes of Shiraz.
  illustrationSpec:
    colors: ['#FAFCEE', '#EEF2BE', '#DDDC78']
    texture: clear
    ice: cubed
    dusting: rose-petals
    garnishes: [lime-wheel]

- id: preserved-lemon-lemonade
  name: Preserved Lemon Lemonade
  sourceId: original
  tags: [Savory, Citrus, Refreshing, Aperitif]
  glass: Rocks
  servings: 4
  prepMinutes: 10
  ingredients:
    - { name: preserved lemon, amount: 35, unit: g }
    - { name: lemon juice, amount: 105, unit: ml }
    - { name: honey, amount: 75, unit: ml }
    - { name: water, amount: 720, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: mint, amount: 4, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Rinse the preserved lemon, pick out its seeds and chop it, rind and pulp together.
    - Blend with the honey, lemon juice and a quarter of the water for 1 minute, until creamy.
    - Stir in the remaining water, cold, and strain it if you can see any pieces.
    - Pour over ice and add a generous sprig of mint.
  servingTip: Serve it with merguez, grilled eggplant or a chicken and olive tagine.
  info: North Africa's salt-cured lemons have a musky, almost floral depth, and they season this the way salt does a Margarita. Jars vary a good deal in saltiness, so begin with half if yours is homemade.
  illustrationSpec:
    colors: ['#FCF3BE', '#F1D974']
    texture: cloudy
    ice: cubed
    garnishes: [mint]

- id: georgian-pear-lemonade
  name: Georgian Pear Lemonade
  aliases: [Duchess Lemonade]
  sourceId: traditional
  tags: [Regional, Fruity, Sparkling, Fall, Kid-friendly]
  glass: Wine glass
  servings: 4
  prepMinutes: 100
  ingredients:
    - { name: pear, amount: 500, unit: g, note: 'Very ripe Bartlett, plus slices to garnish' }
    - { name: lemon juice, amount: 60, unit: ml }
    - { name: sparkling mineral water, amount: 660, unit: ml, note: Chilled }
    - { name: sugar, amount: 75, unit: g }
    - { name: hot water, amount: 120, unit: ml }
    - { name: ice, unit: to_taste }
  steps:
    - Grate the pears with their skins and toss them with the lemon juice.
    - Cook the sugar in a dry saucepan for 4 minutes, until light amber. Stand back and add the hot water, which will spit and steam.
    - When the caramel has dissolved, add the pears and simmer, covered, for 8 minutes.
    - Let it drain through a cloth for 10 minutes, press out the rest with a spoon and chill for 60 minutes.
    - Pour over ice, top with the mineral water and add a slice of pear.
  servingTip: Open the feast with it, alongside khinkali and eggplant rolls with walnuts.
  info: In Georgia, limonati means any fruit soda, and golden pear is the one on nearly every table. The bottled kind tastes of pear candy. Bartlett, also called Williams, is the variety that really has that aroma.
  illustrationSpec:
    colors: ['#F9E6A2', '#E5B64C']
    texture: clear
    ice: cubed
    garnishes: [pear]
    effects: [bubbles]

- id: sea-buckthorn-lemonade
  name: Sea Buckthorn Lemonade
  sourceId: traditional
  tags: [Regional, Berry, Sour, Fall]
  glass: Can glass
  servings: 4
  prepMinutes: 7
  ingredients:
    - { name: sea buckthorn juice, amount: 180, unit: ml, note: Unsweetened }
    - { name: orange juice, amount: 120, unit: ml }
    - { name: honey, amount: 90, unit: ml, note: Runny }
    - { name: lemon juice, amount: 30, unit: ml }
    - { name: water, amount: 690, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 4, unit: slice, note: To garnish, isOptional: true }
    - { name: thyme, amount: 4, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Shake the bottle of sea buckthorn juice hard, because its orange oil gathers in the neck.
    - Whisk it with the honey and lemon juice for 1 minute, until glossy and uniform.
    - Thin with the orange juice and water.
    - Pour over ice and garnish with the orange slices and thyme.
  servingTip: Try it with dark rye bread and smoked fish.
  info: The thorny shrub thrives around the Baltic Sea, and cafés in Latvia and Estonia turn its berries into lemonade. They taste oddly tropical, like a musky passion fruit, and are so sour that the lemon is only an accent.
  illustrationSpec:
    colors: ['#FFC23F', '#F98F14']
    texture: cloudy
    ice: cubed
    garnishes: [orange-wheel, thyme]
    effects: [straw]

- id: lemon-myrtle-lemonade
  name: Lemon Myrtle Lemonade
  sourceId: original
  tags: [Regional, Herbal, Citrus, Summer]
  glass: Jar
  servings: 4
  prepMinutes: 40
  ingredients:
    - { name: lemon myrtle, amount: 2, unit: tsp, note: Dried and crumbled }
    - { name: lemon juice, amount: 105, unit: ml }
    - { name: sugar, amount: 85, unit: g }
    - { name: hot water, amount: 240, unit: ml }
    - { name: water, amount: 690, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 4, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Infuse the lemon myrtle in the hot water, covered, for 5 minutes. Boiling it or leaving it longer brings out a taste of eucalyptus.
    - Pour it through a paper filter onto the sugar and stir.
    - Add the cold water and lemon juice and chill for 30 minutes.
    - Serve on ice with the lemon slices.
  servingTip: Take it to a summer barbecue with a pile of prawns, and keep some for the pavlova.
  info: The leaves of this Queensland rainforest tree are rich in citral, the compound that scents lemongrass. They smell like lemon candy but have no acid, so the drink is intensely lemony while staying gentle.
  illustrationSpec:
    colors: ['#F9F8CC', '#E8E687']
    texture: clear
    ice: cubed
    garnishes: [lemon-wheel]
    inclusions: [lemon]
    effects: [straw]

- id: sumac-lemonade
  name: Sumac Lemonade
  aliases: [Sumac-ade]
  sourceId: traditional
  tags: [Regional, Sour, Spiced, Make ahead]
  glass: Highball
  servings: 4
  prepMinutes: 200
  ingredients:
    - { name: sumac, amount: 30, unit: g, note: 'Ground, with no added salt' }
    - { name: lemon juice, amount: 45, unit: ml }
    - { name: simple syrup, amount: 135, unit: ml }
    - { name: water, amount: 900, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 4, unit: piece, note: 'Wedges, to garnish', isOptional: true }
  steps:
    - Stir the sumac into the cold water and refrigerate for 3 hours. Hot water would pull out harsh tannins.
    - Pour it slowly through a coffee filter, leaving the sludge in the jar.
    - Sweeten with the simple syrup and brighten with the lemon juice.
    - Serve over ice with the lemon wedges.
  servingTip: It is at home with fattoush, grilled halloumi or za'atar flatbread.
  info: Indigenous peoples of eastern North America have long soaked red sumac berries for a tart pink drink. This uses the related Middle Eastern spice, so no foraging is needed. Sumac is kin to cashew and mango, which matters if you are allergic to them.
  illustrationSpec:
    colors: ['#F6A79E', '#D9545C']
    texture: clear
    ice: cubed
    garnishes: [lemon-wedge]

- id: es-jeruk
  name: Es Jeruk
  aliases: [Es Jeruk Peras]
  sourceId: traditional
  tags: [Regional, Citrus, Fruity, Refreshing, Kid-friendly]
  glass: Glass mug
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: tangerine, amount: 240, unit: g, note: Plus a slice to garnish }
    - { name: lime juice, amount: 10, unit: ml }
    - { name: simple syrup, amount: 22.5, unit: ml }
    - { name: water, amount: 105, unit: ml }
    - { name: ice, unit: to_taste }
  steps:
    - Halve the tangerines across the middle and squeeze them lightly, so that little oil from the skin gets in.
    - Strain out the seeds, pushing some of the pulp through, and add the lime juice.
    - Put the simple syrup and water in a mug, fill it with ice and pour the juice on top.
    - Add the tangerine slice and stir when you are ready to drink.
  servingTip: It is the standard partner for a bowl of bakso or a plate of satay.
  info: At almost any Indonesian food stall the choice of drink is iced tea or this. The local squeezing oranges are green-skinned and tangy, and tangerine with a little lime comes close. Ask for jeruk hangat and you get it warm.
  illustrationSpec:
    colors: ['#FDB93A', '#FFDC82']
    texture: cloudy
    ice: cubed
    garnishes: [orange-wheel]
    effects: [straw]

- id: lingonberry-lemonade
  name: Lingonberry Lemonade
  sourceId: original
  tags: [Regional, Berry, Sour, Kid-friendly]
  glass: Tumbler
  servings: 2
  prepMinutes: 10
  ingredients:
    - { name: lingonberry jam, amount: 120, unit: g }
    - { name: lemon juice, amount: 37.5, unit: ml }
    - { name: hot water, amount: 90, unit: ml }
    - { name: water, amount: 330, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 2, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Melt the lingonberry jam in the hot water, crushing the berries against the side of the bowl, and leave for 5 minutes.
    - Add the cold water and lemon juice.
    - Strain over ice, spoon a few of the berries back into each glass and add the lemon slices.
  servingTip: Swedish meatballs with mashed potatoes and cream sauce are the obvious thing to eat.
  info: Swedes drink diluted lingonberry cordial with everyday meals, and the jam is a shortcut that is easier to find abroad. The berries are like small cranberries with a slightly bitter, woodsy edge.
  illustrationSpec:
    colors: ['#F37C88', '#CB2645']
    texture: clear
    ice: cubed
    garnishes: [lemon-wheel]
    effects: [straw]
