- id: eggnog
  name: Eggnog
  sourceId: traditional
  tags: [Holiday, Creamy, Classic, Punch, Winter]
  glass: Punch bowl
  servings: 12
  prepMinutes: 145
  ingredients:
    - { name: egg, amount: 300, unit: g, note: Pasteurized }
    - { name: bourbon, amount: 240, unit: ml }
    - { name: heavy cream, amount: 360, unit: ml }
    - { name: whole milk, amount: 720, unit: ml }
    - { name: dark rum, amount: 120, unit: ml }
    - { name: sugar, amount: 150, unit: g }
    - { name: nutmeg, unit: to_taste, note: Freshly grated }
  steps:
    - Separate the eggs and refrigerate the whites. Beat the yolks with most of the sugar for 4 minutes, until they fall in a pale ribbon.
    - Whisk in the milk and cream, then trickle in the bourbon and rum, still whisking.
    - Cover and chill for 2 hours, which takes the raw edge off the liquor.
    - Whip the whites with the remaining sugar to soft peaks and fold them through the nog in a cold bowl.
    - Grate nutmeg generously over the top and ladle from the bottom, so that each cup gets both liquid and foam.
  servingTip: Nest the bowl in ice, use small cups and return it to the refrigerator within two hours.
  info: Uncooked and lightened with whipped whites, old-fashioned eggnog is far airier than the carton kind. The alcohol does not make raw egg safe, so use pasteurized eggs, or spike a cooked custard nog for anyone at risk.
  illustrationSpec:
    colors: ['#FDF2CF', '#F6DF9F']
    texture: creamy
    topping: foam
    dusting: nutmeg

- id: coquito
  name: Coquito
  sourceId: traditional
  tags: [Holiday, Creamy, Tropical, Regional, Make ahead]
  glass: Small glass
  servings: 14
  prepMinutes: 255
  ingredients:
    - { name: white rum, amount: 360, unit: ml, note: Puerto Rican }
    - { name: cream of coconut, amount: 360, unit: ml }
    - { name: coconut milk, amount: 400, unit: ml }
    - { name: evaporated milk, amount: 355, unit: ml }
    - { name: sweetened condensed milk, amount: 180, unit: ml }
    - { name: ground cinnamon, amount: 1, unit: tsp, note: Plus more for dusting }
    - { name: vanilla extract, amount: 1, unit: tsp }
    - { name: cinnamon stick, amount: 2, unit: piece, note: Plus more to garnish }
  steps:
    - Stand the cans of cream of coconut and coconut milk somewhere warm until their fat has melted.
    - Blend them with the evaporated milk, condensed milk, ground cinnamon and vanilla for 1 minute, in batches if needed.
    - Stir in the rum and funnel into glass bottles, dropping a cinnamon stick into each.
    - Refrigerate for at least 4 hours, until thick.
    - Shake the bottle hard and pour small glasses. Dust with ground cinnamon and stand a stick in each.
  servingTip: Make enough to give a bottle away, and open your own after the pernil on Nochebuena.
  info: Puerto Rico's little coconut is poured from Thanksgiving until well past Three Kings Day. Families argue over whether it should have egg yolks; without them it tastes more clearly of coconut and keeps for a week chilled.
  illustrationSpec:
    colors: ['#FEFAF0', '#F3E7D0']
    texture: creamy
    dusting: cinnamon
    garnishes: [cinnamon-stick]

- id: rompope
  name: Rompope
  sourceId: traditional
  tags: [Holiday, Creamy, Regional, After dinner, Make ahead]
  glass: Nick and Nora
  servings: 12
  prepMinutes: 235
  ingredients:
    - { name: whole milk, amount: 1000, unit: ml }
    - { name: egg yolk, amount: 145, unit: g }
    - { name: rum, amount: 210, unit: ml }
    - { name: sugar, amount: 220, unit: g }
    - { name: almonds, amount: 40, unit: g, note: Blanched and finely ground }
    - { name: cinnamon stick, amount: 1, unit: piece }
    - { name: baking soda, amount: 0.125, unit: tsp }
    - { name: vanilla extract, amount: 2, unit: tsp }
    - { name: ground cinnamon, unit: to_taste, note: For dusting, isOptional: true }
  steps:
    - Simmer the milk, sugar, almonds, cinnamon stick and baking soda in a deep pan for 20 minutes, stirring often. Cool for 10 minutes.
    - Beat the yolks until thick, loosen them with a ladle of the warm milk and whisk them into the pan.
    - Stir over low heat for about 6 minutes, to 77°C (170°F), when a finger leaves a clean track on the spoon.
    - Strain, let it cool to lukewarm and stir in the rum and vanilla.
    - Bottle and chill for 3 hours, then serve dusted with ground cinnamon.
  servingTip: Sip it with buñuelos, and pour what is left over gelatin desserts or tres leches cake within the week.
  info: Mexico credits rompope to the nuns of the Santa Clara convent in Puebla. It has no whites and no cream, so its body and strong yellow color come from yolks and reduced milk. The baking soda keeps the milk from curdling as it cooks down.
  illustrationSpec:
    colors: ['#FDE896', '#F7CF58']
    texture: creamy
    dusting: cinnamon

- id: ponche-de-creme
  name: Ponche de Crème
  sourceId: traditional
  tags: [Holiday, Creamy, Regional, Citrus, Make ahead]
  glass: Rocks
  servings: 12
  prepMinutes: 145
  ingredients:
    - { name: rum, amount: 360, unit: ml, note: Trinidadian if possible }
    - { name: sweetened condensed milk, amount: 400, unit: ml }
    - { name: egg, amount: 200, unit: g, note: Pasteurized }
    - { name: evaporated milk, amount: 600, unit: ml }
    - { name: lime, amount: 1, unit: piece, note: 'Peel in wide strips, plus twists to garnish' }
    - { name: Angostura bitters, amount: 2, unit: tsp, note: Plus more to garnish }
    - { name: nutmeg, amount: 0.5, unit: tsp, note: Freshly grated }
    - { name: crushed ice, unit: to_taste }
  steps:
    - Beat the eggs with the lime peel for 3 minutes, until frothy, and leave for 10 minutes to take up its oil.
    - Whisk in the condensed milk and evaporated milk, followed by the rum, bitters and nutmeg.
    - Strain out the peel and any threads of egg, bottle and refrigerate for 2 hours.
    - Pour over crushed ice and finish with a dash of bitters and a lime twist.
  servingTip: Serve it with black cake or pastelles while the parang music plays.
  info: Lime peel and the island's own bitters make Trinidad's Christmas nog brighter than most, and it is mixed thick because it always meets ice. The eggs are not cooked, so use pasteurized ones and finish the bottle within three days.
  illustrationSpec:
    colors: ['#FBEDCB', '#F0D5A0']
    texture: creamy
    ice: crushed
    dusting: nutmeg
    garnishes: [lime-twist]

- id: cola-de-mono
  name: Cola de Mono
  sourceId: traditional
  tags: [Holiday, Creamy, Regional, Spiced, Make ahead]
  glass: Small glass
  servings: 10
  prepMinutes: 230
  ingredients:
    - { name: milk, amount: 1000, unit: ml }
    - { name: pisco, amount: 240, unit: ml, note: Or Chilean grape aguardiente }
    - { name: instant coffee, amount: 2.5, unit: tbsp }
    - { name: sugar, amount: 130, unit: g }
    - { name: cinnamon stick, amount: 2, unit: piece, note: Plus more to garnish }
    - { name: cloves, amount: 5, unit: piece }
    - { name: orange, amount: 0.5, unit: piece, note: Peel only }
    - { name: water, amount: 180, unit: ml }
    - { name: vanilla extract, amount: 1, unit: tsp }
  steps:
    - Simmer the water with the sugar, cinnamon, cloves and orange peel for 8 minutes, then dissolve the coffee in it.
    - Add the milk, heat until it steams and set aside for 30 minutes.
    - Strain and refrigerate for 3 hours. It must be cold before the spirit goes in, or it may split.
    - Stir in the pisco and vanilla and serve straight from the refrigerator, with a cinnamon stick in each glass.
  servingTip: Its fixed companion is pan de Pascua, the Chilean Christmas fruit cake.
  info: The name means monkey's tail. Christmas falls in summer in Chile, so this is thin, cold and usually eggless, closer to a spiced iced coffee than a nog. It keeps for four days in the refrigerator.
  illustrationSpec:
    colors: ['#DFC09A', '#BE9264']
    texture: creamy
    garnishes: [cinnamon-stick]

- id: kremas
  name: Kremas
  aliases: [Crémas]
  sourceId: traditional
  tags: [Holiday, Creamy, Regional, After dinner, Sweet]
  glass: Small glass
  servings: 18
  prepMinutes: 290
  ingredients:
    - { name: cream of coconut, amount: 360, unit: ml }
    - { name: sweetened condensed milk, amount: 480, unit: ml }
    - { name: overproof rum, amount: 270, unit: ml, note: Or Haitian clairin }
    - { name: evaporated milk, amount: 355, unit: ml }
    - { name: star anise, amount: 2, unit: piece, note: Plus more to garnish }
    - { name: cinnamon stick, amount: 1, unit: piece }
    - { name: nutmeg, amount: 1, unit: tsp, note: Plus more to garnish }
    - { name: almond extract, amount: 1, unit: tsp }
    - { name: lime, amount: 1, unit: piece }
  steps:
    - Heat the evaporated milk with the star anise and cinnamon until it steams, then cover and cool for 30 minutes.
    - Whisk in the cream of coconut, condensed milk, nutmeg, almond extract and the finely grated zest of the lime.
    - Far from any flame, add the rum in a thin stream, then whisk in a good squeeze of the lime, which thickens it.
    - Strain into bottles and refrigerate for 4 hours.
    - Let it stand until it will pour, and serve small glasses topped with nutmeg and a star anise.
  servingTip: Offer it with a slice of butter cake at New Year, a wedding or a first communion, as Haitians do.
  info: Thicker and stronger than coquito, this is set apart from other Caribbean cream drinks by anise, almond and lime. High-proof rum gives it a kick without thinning it. It is smoother after two days and keeps for two weeks chilled.
  illustrationSpec:
    colors: ['#FAEED6', '#EBD3A8']
    texture: creamy
    dusting: nutmeg
    garnishes: [star-anise]

- id: eierlikor
  name: Eierlikör
  sourceId: traditional
  tags: [Holiday, Creamy, Regional, Dessert, Make ahead]
  glass: Shot glass
  servings: 16
  prepMinutes: 205
  ingredients:
    - { name: egg yolk, amount: 145, unit: g }
    - { name: white rum, amount: 270, unit: ml }
    - { name: heavy cream, amount: 240, unit: ml }
    - { name: powdered sugar, amount: 190, unit: g }
    - { name: vanilla bean, amount: 1, unit: piece, note: Seeds only }
    - { name: cocoa powder, unit: to_taste, note: For dusting, isOptional: true }
  steps:
    - Whisk the yolks, powdered sugar and vanilla seeds in a metal bowl until smooth, then mix in the cream and rum.
    - Set the bowl over a barely simmering pan, with no flame up its sides to catch the rum vapor. Stir for about 8 minutes, until it reaches 71°C (160°F) and pours like custard.
    - Lift it off at once and keep stirring for 2 minutes, since the hot bowl can still scramble the edges.
    - Pass through a sieve into a scalded, wide-necked bottle and chill for 3 hours.
    - Pour into tiny glasses and dust with cocoa.
  servingTip: Serve it at Easter coffee in chocolate-lined wafer cups, or spoon it over vanilla ice cream.
  info: Germany's cousin of Dutch advocaat is so thick that licking out the glass is accepted manners. It firms up over its two weeks in the refrigerator, and a splash of milk and a shake will get it moving.
  illustrationSpec:
    colors: ['#FEE27E', '#F9C93F']
    texture: creamy
    dusting: cocoa

- id: homemade-irish-cream
  name: Homemade Irish Cream
  sourceId: traditional
  tags: [Holiday, Creamy, Chocolate, After dinner, Make ahead]
  glass: Rocks
  servings: 12
  prepMinutes: 70
  ingredients:
    - { name: Irish whiskey, amount: 360, unit: ml }
    - { name: sweetened condensed milk, amount: 300, unit: ml }
    - { name: heavy cream, amount: 240, unit: ml }
    - { name: chocolate syrup, amount: 2, unit: tbsp }
    - { name: instant coffee, amount: 1.5, unit: tsp }
    - { name: vanilla extract, amount: 1, unit: tsp }
    - { name: ice, unit: to_taste }
    - { name: dark chocolate, unit: to_taste, note: 'Grated, to garnish', isOptional: true }
  steps:
    - Crush the instant coffee into the vanilla and chocolate syrup in a pitcher until no granules show.
    - Stir in the condensed milk, then the cream, using a whisk slowly so that it does not whip.
    - Add the whiskey a little at a time, then bottle and refrigerate for 1 hour.
    - Pour over ice and grate a little chocolate on top.
  servingTip: Add a splash to coffee on Christmas morning, or give it in small bottles marked with the date.
  info: It takes ten minutes of work and tastes more of real cream and whiskey than the store-bought kind. With no stabilizers it has to live in the refrigerator, where it lasts for two weeks and needs a shake before pouring.
  illustrationSpec:
    colors: ['#E8D0B0', '#CBA57C']
    texture: creamy
    ice: cubed
    dusting: chocolate

- id: jamaican-sorrel
  name: Jamaican Sorrel
  sourceId: traditional
  tags: [Holiday, Punch, Spiced, Regional, Make ahead]
  glass: Highball
  servings: 10
  prepMinutes: 530
  ingredients:
    - { name: dried hibiscus, amount: 90, unit: g }
    - { name: ginger, amount: 90, unit: g }
    - { name: overproof rum, amount: 150, unit: ml }
    - { name: allspice berries, amount: 12, unit: piece }
    - { name: sugar, amount: 260, unit: g }
    - { name: water, amount: 2000, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 10, unit: slice, note: 'Wheels, to garnish', isOptional: true }
  steps:
    - Smash the ginger and boil it in the water with the allspice for 10 minutes, in a pot that is not aluminum.
    - Turn off the heat, stir in the hibiscus, cover and cool for 30 minutes.
    - Steep in the refrigerator for 8 hours, until it is almost too dark to see through.
    - Strain, stir in the sugar until dissolved and add the rum.
    - Serve over lots of ice with an orange wheel.
  servingTip: Bottle some for the children before the rum goes in, and serve both with Christmas ham and fruit cake.
  info: In Jamaica sorrel means the red calyx of a hibiscus that is harvested in December, not the salad leaf. The drink should be tart, fiery with ginger and as deep as wine. It improves for several days and stains whatever it touches.
  illustrationSpec:
    colors: ['#B9173F', '#690A28']
    texture: clear
    ice: cubed
    garnishes: [orange-wheel]

- id: guinness-punch
  name: Guinness Punch
  sourceId: traditional
  tags: [Punch, Creamy, Regional, Low alcohol]
  glass: Tumbler
  servings: 5
  prepMinutes: 8
  ingredients:
    - { name: foreign extra stout, amount: 660, unit: ml, note: 'Guinness, chilled' }
    - { name: sweetened condensed milk, amount: 180, unit: ml }
    - { name: milk, amount: 360, unit: ml, note: Cold }
    - { name: vanilla extract, amount: 1, unit: tsp }
    - { name: nutmeg, amount: 0.5, unit: tsp, note: Plus more to garnish }
    - { name: ice, unit: to_taste }
  steps:
    - Whisk the condensed milk, milk, vanilla and nutmeg in a large pitcher until uniform.
    - Pour in the stout gradually, stirring by hand; in a closed blender it would foam out from under the lid.
    - Let the head settle for 2 minutes, then pour over ice and grate on more nutmeg.
  servingTip: Make it for a Sunday or holiday dinner of oxtail or curry goat.
  info: Jamaican households turn stout into something like a malted coffee milkshake. The stronger, more bitter Foreign Extra is the one sold there, and if you use the draft style you will want less condensed milk.
  illustrationSpec:
    colors: ['#BC9670', '#8A5F3D']
    texture: creamy
    ice: cubed
    topping: foam
    toppingColor: '#EFDDC0'
    dusting: nutmeg

- id: alcohol-free-eggnog
  name: Alcohol-Free Eggnog
  sourceId: traditional
  tags: [Holiday, Zero proof, Creamy, Kid-friendly, Make ahead]
  glass: Glass mug
  servings: 6
  prepMinutes: 205
  ingredients:
    - { name: whole milk, amount: 660, unit: ml }
    - { name: egg yolk, amount: 110, unit: g }
    - { name: heavy cream, amount: 240, unit: ml, note: Cold }
    - { name: brown sugar, amount: 95, unit: g }
    - { name: nutmeg, amount: 0.75, unit: tsp, note: 'Freshly grated, plus more to garnish' }
    - { name: vanilla extract, amount: 2, unit: tsp, note: Alcohol-free }
    - { name: salt, unit: to_taste }
    - { name: whipped cream, amount: 90, unit: g, note: To top, isOptional: true }
    - { name: cinnamon stick, amount: 6, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Whisk the yolks with the brown sugar and a pinch of salt while the milk and nutmeg heat to steaming.
    - Pour the hot milk onto the yolks in a slow stream, whisking all the time, and return everything to the pan.
    - Cook on medium-low for about 5 minutes, stirring into the corners, until it reads 71°C (160°F).
    - Add the cold cream and vanilla right away to stop the cooking, then strain and chill for 3 hours.
    - Serve topped with whipped cream and nutmeg, with a cinnamon stick.
  servingTip: Pour it while you trim the tree, and use the last of it for French toast within three days.
  info: This is a thin, fully cooked custard, so there is no raw egg to worry about. Brown sugar and plenty of vanilla supply the caramel notes that would otherwise come from bourbon.
  illustrationSpec:
    colors: ['#FAEBC2', '#EFD394']
    texture: creamy
    topping: whipped-cream
    dusting: nutmeg
    garnishes: [cinnamon-stick]

- id: vegan-eggnog
  name: Vegan Eggnog
  sourceId: original
  tags: [Holiday, Plant-based, Zero proof, Creamy, Spiced]
  glass: Rocks
  servings: 8
  prepMinutes: 160
  ingredients:
    - { name: cashews, amount: 120, unit: g, note: Raw }
    - { name: coconut milk, amount: 300, unit: ml }
    - { name: oat milk, amount: 660, unit: ml }
    - { name: maple syrup, amount: 90, unit: ml }
    - { name: nutmeg, amount: 1, unit: tsp, note: 'Freshly grated, plus more to garnish' }
    - { name: vanilla extract, amount: 2, unit: tsp, note: Alcohol-free }
    - { name: hot water, unit: to_taste, note: For soaking }
    - { name: salt, unit: to_taste }
    - { name: ground turmeric, unit: to_taste, note: For color, isOptional: true }
    - { name: cinnamon stick, amount: 8, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Cover the cashews with hot water, soak for 30 minutes and drain.
    - Blend them with half of the oat milk for 2 minutes, until as smooth as cream.
    - Add the remaining oat milk, the coconut milk, maple syrup, nutmeg, vanilla and the smallest pinch each of salt and turmeric. Blend briefly.
    - Refrigerate for 2 hours to thicken, then whisk, pour and garnish with nutmeg and a cinnamon stick.
  servingTip: Serve it cold with gingerbread, or steam it for a holiday latte.
  info: Most of what people recognize as eggnog is nutmeg, vanilla and richness. Cashews give the cling of custard, and there is just enough coconut for fat without its flavor taking over. It keeps for four days chilled.
  illustrationSpec:
    colors: ['#FBF0D0', '#F0DBA4']
    texture: creamy
    dusting: nutmeg
    garnishes: [cinnamon-stick]
