- id: fruit-punch
  name: Fruit Punch
  sourceId: traditional
  tags: [Punch, Zero proof, Fruity, Classic, Kid-friendly]
  glass: Punch bowl
  servings: 14
  prepMinutes: 255
  ingredients:
    - { name: cranberry juice, amount: 1000, unit: ml }
    - { name: pineapple juice, amount: 720, unit: ml }
    - { name: orange juice, amount: 480, unit: ml }
    - { name: lime juice, amount: 90, unit: ml }
    - { name: ginger ale, amount: 750, unit: ml, note: Chilled }
    - { name: orange, amount: 1, unit: piece, note: 'Wheels, to garnish', isOptional: true }
    - { name: strawberries, amount: 150, unit: g, note: 'Sliced, to garnish', isOptional: true }
  steps:
    - Stir the cranberry, pineapple, orange and lime juices together in a large pitcher.
    - Fill a couple of ice cube trays with the juice and freeze them for 4 hours, with the rest in the refrigerator.
    - Turn the frozen cubes into a punch bowl and pour on the cold juice, followed by the ginger ale.
    - Float the orange wheels and strawberries on top.
  servingTip: For a children's party, use half-size cups, since most will be put down and forgotten.
  info: Cubes made from the punch itself keep the bottom of the bowl as good as the top. Lime is the ingredient that most recipes miss, and it lets you taste three fruits rather than just sugar.
  illustrationSpec:
    colors: ['#F9705A', '#DC2C42']
    texture: cloudy
    garnishes: [orange-wheel]
    inclusions: [orange, strawberry]
    effects: [bubbles]

- id: sherbet-punch
  name: Sherbet Punch
  sourceId: traditional
  tags: [Punch, Zero proof, Float, Kid-friendly, Classic]
  glass: Punch bowl
  servings: 16
  prepMinutes: 45
  ingredients:
    - { name: rainbow sherbet, amount: 900, unit: g }
    - { name: lemon-lime soda, amount: 1500, unit: ml, note: Well chilled }
    - { name: pineapple juice, amount: 720, unit: ml, note: Chilled }
    - { name: soda water, amount: 480, unit: ml, note: Chilled }
    - { name: orange, amount: 4, unit: slice, note: 'Wheels, to garnish', isOptional: true }
  steps:
    - Scoop the sherbet into balls on a lined tray and refreeze them for 30 minutes, so that they melt slowly.
    - Pour the pineapple juice and soda water into a punch bowl and add the scoops.
    - Pour the lemon-lime soda directly onto the sherbet to raise a thick pastel foam.
    - Hang the orange wheels on the rim and wait 5 minutes before you ladle.
  servingTip: Assemble it with the guests watching, and see that every cup gets some of the froth.
  info: Generations of American birthdays and showers have had this on the table. Swapping some of the usual soda for plain sparkling water keeps it from cloying. Resist stirring, or the rainbow will blur to beige.
  illustrationSpec:
    colors: ['#FDD3B0', '#FA9F94']
    texture: creamy
    topping: ice-cream
    toppingColor: '#FBA9B8'
    garnishes: [orange-wheel]
    effects: [bubbles]

- id: virgin-sangria
  name: Virgin Sangria
  sourceId: traditional
  tags: [Sangria, Zero proof, Fruity, Make ahead]
  glass: Pitcher
  servings: 6
  prepMinutes: 140
  ingredients:
    - { name: grape juice, amount: 420, unit: ml }
    - { name: pomegranate juice, amount: 300, unit: ml }
    - { name: black tea, amount: 2, unit: tsp }
    - { name: orange, amount: 200, unit: g, note: Sliced }
    - { name: apple, amount: 150, unit: g, note: Diced }
    - { name: lemon juice, amount: 45, unit: ml }
    - { name: cinnamon stick, amount: 1, unit: piece }
    - { name: hot water, amount: 240, unit: ml }
    - { name: soda water, amount: 300, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
  steps:
    - Steep the tea and cinnamon stick in the hot water for 8 minutes, deliberately too long, so that it turns tannic.
    - Strain into a pitcher and add the grape juice, pomegranate juice and lemon juice.
    - Put in the orange and apple and refrigerate for 2 hours.
    - Top up with the soda water and serve over ice, fruit included.
  servingTip: Use wine glasses, and serve it with manchego and patatas bravas like any other sangria.
  info: Grape juice alone tastes like a lunch box. Strong tea and pomegranate bring the dry grip of red wine, and hibiscus can replace the tea if you want it free of caffeine.
  illustrationSpec:
    colors: ['#A62A55', '#621236']
    texture: clear
    ice: cubed
    garnishes: [orange-wheel]
    inclusions: [orange, apple]
    effects: [bubbles]

- id: christmas-cranberry-punch
  name: Christmas Cranberry Punch
  sourceId: traditional
  tags: [Punch, Zero proof, Holiday, Berry, Kid-friendly]
  glass: Punch bowl
  servings: 14
  prepMinutes: 435
  ingredients:
    - { name: cranberry juice, amount: 1400, unit: ml, note: Chilled }
    - { name: sparkling apple cider, amount: 750, unit: ml, note: Chilled }
    - { name: ginger beer, amount: 480, unit: ml, note: Chilled }
    - { name: lime juice, amount: 90, unit: ml }
    - { name: cranberries, amount: 150, unit: g }
    - { name: rosemary, amount: 5, unit: piece, note: Sprigs }
    - { name: orange, amount: 1, unit: piece, note: In half-moons }
    - { name: water, amount: 720, unit: ml, note: For the frozen wreath }
  steps:
    - Arrange the cranberries, rosemary and orange in a ring pan, add a third of the water and freeze for 2 hours to fix them in place.
    - Add the remaining water and freeze for 5 hours more, until solid.
    - Mix the cranberry juice and lime juice in a punch bowl, then pour in the sparkling cider and ginger beer.
    - Dip the pan in a warm sink for 10 seconds, unmold the wreath and slide it in, fruit side up.
  servingTip: Make it the centerpiece on Christmas Eve, with a bottle of vodka nearby for adults who want it.
  info: The wreath is more than decoration, since it releases rosemary and orange as it melts. Cranberries float, which is the reason for freezing it in two layers. It can be made a week in advance.
  illustrationSpec:
    colors: ['#E8445A', '#AE1433']
    texture: clear
    garnishes: [orange-wheel, cranberry]
    inclusions: [cranberry, orange]
    effects: [bubbles]

- id: witchs-brew
  name: Witch's Brew
  aliases: [Halloween Punch]
  sourceId: traditional
  tags: [Punch, Zero proof, Holiday, Kid-friendly, Fall]
  glass: Punch bowl
  servings: 14
  prepMinutes: 45
  ingredients:
    - { name: lime sherbet, amount: 600, unit: g }
    - { name: pineapple juice, amount: 900, unit: ml, note: Chilled }
    - { name: ginger ale, amount: 1500, unit: ml, note: Chilled }
    - { name: lime juice, amount: 90, unit: ml }
    - { name: lychees, amount: 14, unit: piece, note: 'Canned, to garnish', isOptional: true }
    - { name: blueberries, amount: 14, unit: piece, note: To garnish, isOptional: true }
    - { name: food coloring, unit: to_taste, note: Green, isOptional: true }
  steps:
    - Push a blueberry into the hollow of each lychee to make eyeballs, and firm them up in the freezer for 30 minutes.
    - Whisk half of the sherbet into the pineapple juice and lime juice in a big bowl, with a drop of coloring for a more poisonous green.
    - Add the rest of the sherbet in rough lumps and pour the ginger ale on from a height, so that it seethes.
    - Ladle into cups and slip an eyeball into each.
  servingTip: Stand the bowl inside a plastic cauldron, with glow sticks in the gap between the two.
  info: It looks like a swamp and tastes like a lime and pineapple float. Leave the eyeballs out for children under five, who could choke on them, and never put dry ice in anything that people will drink.
  illustrationSpec:
    colors: ['#B4E94F', '#58BB2C']
    texture: cloudy
    topping: foam
    toppingColor: '#DBF5A6'
    garnishes: [blueberry]
    effects: [bubbles]

- id: blue-baby-shower-punch
  name: Blue Baby Shower Punch
  sourceId: traditional
  tags: [Punch, Zero proof, Float, Citrus, Kid-friendly]
  glass: Punch bowl
  servings: 16
  prepMinutes: 12
  ingredients:
    - { name: lemonade, amount: 1500, unit: ml, note: Chilled }
    - { name: blue curaçao syrup, amount: 150, unit: ml }
    - { name: lemon sorbet, amount: 500, unit: g }
    - { name: soda water, amount: 1250, unit: ml, note: Chilled }
    - { name: lemon, amount: 4, unit: slice, note: 'Wheels, to garnish', isOptional: true }
  steps:
    - Pour the lemonade into a clear bowl and stir in the syrup until it is a shade darker than you want.
    - Dot the surface with small scoops of the sorbet.
    - Pour the soda water over the scoops and leave for 3 minutes, until they spread into white suds.
    - Set the lemon wheels around the rim.
  servingTip: Float a few new, well-washed rubber ducks in the foam to complete the bubble bath.
  info: Only pale ingredients will do here, because pineapple or orange juice turns blue to green. Make sure that you pick up the syrup and not the liqueur of the same name, so that the guest of honor can drink it.
  illustrationSpec:
    colors: ['#9FE0F7', '#45B1EA']
    texture: cloudy
    topping: foam
    toppingColor: '#FBFDFF'
    garnishes: [lemon-wheel]
    effects: [bubbles]

- id: pink-party-punch
  name: Pink Party Punch
  sourceId: original
  tags: [Punch, Zero proof, Berry, Sparkling, Kid-friendly]
  glass: Punch bowl
  servings: 12
  prepMinutes: 40
  ingredients:
    - { name: raspberries, amount: 300, unit: g, note: Fresh or thawed }
    - { name: cream soda, amount: 1000, unit: ml, note: 'A clear kind, chilled' }
    - { name: lemon juice, amount: 180, unit: ml }
    - { name: sugar, amount: 80, unit: g }
    - { name: soda water, amount: 900, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Wheels, to garnish', isOptional: true }
  steps:
    - Crush two thirds of the raspberries with the sugar and lemon juice and leave for 30 minutes.
    - Rub the mixture through a sieve into a punch bowl, leaving the seeds behind.
    - Add ice, then the cream soda and soda water, and stir just until the pink is even.
    - Scatter in the whole raspberries and the lemon wheels.
  servingTip: Serve it with cupcakes, and give each guest a tuft of cotton candy to dissolve in the cup.
  info: The color comes entirely from the berries. Vanilla from the cream soda makes it taste like raspberry ripple ice cream, with enough lemon that adults come back for more.
  illustrationSpec:
    colors: ['#FDB4CC', '#F4629A']
    texture: cloudy
    ice: cubed
    garnishes: [raspberry]
    inclusions: [raspberry, lemon]
    effects: [bubbles]

- id: luau-punch
  name: Luau Punch
  sourceId: traditional
  tags: [Punch, Zero proof, Tropical, Summer, Kid-friendly]
  glass: Hurricane
  servings: 10
  prepMinutes: 70
  ingredients:
    - { name: guava nectar, amount: 1000, unit: ml }
    - { name: pineapple juice, amount: 720, unit: ml }
    - { name: lime juice, amount: 120, unit: ml }
    - { name: ginger, amount: 25, unit: g }
    - { name: soda water, amount: 600, unit: ml, note: Chilled }
    - { name: grenadine, amount: 60, unit: ml }
    - { name: crushed ice, unit: to_taste }
    - { name: pineapple, amount: 10, unit: piece, note: 'Wedges, to garnish', isOptional: true }
    - { name: mint, amount: 10, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Grate the ginger and squeeze the pulp in your fist over a large pitcher, keeping only the juice.
    - Add the guava nectar, pineapple juice and lime juice and chill for 1 hour.
    - Stir in the soda water and pour into glasses heaped with crushed ice.
    - Let a little grenadine sink through each one, then garnish with pineapple and mint.
  servingTip: Serve it with kalua pork, teriyaki skewers and macaroni salad.
  info: Guava and pineapple are the backbone of party punch in Hawaii. Nectar is thick and already sweetened, so plain soda water lengthens it better than ginger ale, and fresh ginger supplies the snap.
  illustrationSpec:
    colors: ['#FDC08A', '#F98A78', '#E5405A']
    texture: cloudy
    ice: crushed
    garnishes: [pineapple, mint]
    effects: [straw]

- id: southern-coffee-punch
  name: Southern Coffee Punch
  sourceId: traditional
  tags: [Punch, Zero proof, Creamy, Brunch, Dessert]
  glass: Punch bowl
  servings: 16
  prepMinutes: 205
  ingredients:
    - { name: coffee, amount: 1400, unit: ml, note: 'Hot, brewed very strong' }
    - { name: vanilla ice cream, amount: 800, unit: g }
    - { name: milk, amount: 480, unit: ml, note: Cold }
    - { name: chocolate syrup, amount: 90, unit: ml }
    - { name: sugar, amount: 50, unit: g }
    - { name: whipped cream, amount: 180, unit: g }
    - { name: dark chocolate, amount: 15, unit: g, note: 'Shaved, to garnish', isOptional: true }
  steps:
    - Stir the sugar and chocolate syrup into the coffee while it is hot, then refrigerate for 3 hours.
    - Scoop the ice cream into a punch bowl and pour the cold coffee and the milk over it.
    - Leave for 10 minutes, nudging with the ladle, until the scoops are half melted.
    - Spoon on islands of whipped cream and sprinkle them with the shaved chocolate.
  servingTip: It belongs at a morning bridal shower with cheese straws and sausage balls; use decaf for an evening party.
  info: Southern hosts were ladling this out long before coffee shops sold blended drinks. The coffee has to be completely cold, or you will have a bowl of lukewarm latte, so brewing the night before is wise.
  illustrationSpec:
    colors: ['#CBA37A', '#97663F']
    texture: creamy
    topping: whipped-cream
    dusting: chocolate

- id: nashville-fruit-tea-punch
  name: Nashville Fruit Tea Punch
  sourceId: traditional
  tags: [Punch, Zero proof, Iced, Regional, Make ahead]
  glass: Pitcher
  servings: 8
  prepMinutes: 135
  ingredients:
    - { name: black tea, amount: 14, unit: g }
    - { name: pineapple juice, amount: 300, unit: ml }
    - { name: orange juice, amount: 360, unit: ml }
    - { name: lemon juice, amount: 90, unit: ml }
    - { name: sugar, amount: 120, unit: g }
    - { name: hot water, amount: 720, unit: ml, note: Just boiled }
    - { name: water, amount: 480, unit: ml, note: Cold }
    - { name: mint, amount: 8, unit: g, note: 'Sprigs, plus more to garnish' }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Wheels, to garnish', isOptional: true }
  steps:
    - Cover the tea and mint with the hot water and steep for 5 minutes.
    - Strain without squeezing the leaves and dissolve the sugar in the hot tea.
    - Pour it into a pitcher with the cold water and the pineapple, orange and lemon juices, and chill for 2 hours.
    - Stir well and serve over ice with orange wheels and fresh mint.
  servingTip: Pour it at lunch with chicken salad, or use it to recover from hot chicken.
  info: Lunch counters in Middle Tennessee offer fruit tea as a third choice after sweet and unsweet. It is meant to be cloudy, and many people think that it tastes better on the second day.
  illustrationSpec:
    colors: ['#F0AC4E', '#CB7229']
    texture: cloudy
    ice: cubed
    garnishes: [mint, orange-wheel]
    inclusions: [orange]

- id: sparkling-white-grape-punch
  name: Sparkling White Grape Punch
  sourceId: traditional
  tags: [Punch, Zero proof, Sparkling, Holiday, Kid-friendly]
  glass: Flute
  servings: 12
  prepMinutes: 130
  ingredients:
    - { name: white grape juice, amount: 840, unit: ml }
    - { name: ginger ale, amount: 480, unit: ml, note: A dry kind }
    - { name: soda water, amount: 480, unit: ml }
    - { name: lemon juice, amount: 45, unit: ml }
    - { name: white wine vinegar, amount: 2, unit: tsp }
    - { name: green grapes, amount: 24, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Freeze the grapes for 2 hours, and chill the bottles for just as long.
    - Pour the grape juice and vinegar into a pitcher and add the lemon juice through a fine strainer, to keep it clear.
    - Moments before the toast, add the ginger ale and soda water.
    - Fill the flutes and rest a pick of frozen grapes across each.
  servingTip: Pour it at midnight so that every glass in the room looks alike, leaving off the grapes for small children.
  info: Often called mock champagne, this is a standby at dry weddings. The little bit of vinegar cannot be picked out, but it gives the juice a crisp, winelike finish.
  illustrationSpec:
    colors: ['#FCF5CC', '#F2DF8C']
    texture: clear
    garnishes: [green-grape]
    effects: [bubbles]

- id: hwachae
  name: Hwachae
  sourceId: traditional
  tags: [Punch, Zero proof, Fruity, Regional, Summer]
  glass: Punch bowl
  servings: 8
  prepMinutes: 20
  ingredients:
    - { name: watermelon, amount: 900, unit: g, note: Cold flesh }
    - { name: milk, amount: 360, unit: ml, note: Cold }
    - { name: lemon-lime soda, amount: 480, unit: ml, note: Chilled }
    - { name: strawberries, amount: 150, unit: g, note: Quartered }
    - { name: canned peaches, amount: 150, unit: g, note: 'Diced, with a little syrup' }
    - { name: blueberries, amount: 80, unit: g }
    - { name: ice, unit: to_taste }
  steps:
    - Cut as many balls from the watermelon as you can with a melon baller or a round measuring spoon.
    - Mash the scraps through a sieve into a large bowl and stir in the milk, which will turn pink.
    - Add the melon balls, strawberries, blueberries and the peaches with their syrup.
    - Add plenty of ice and pour the soda over it all at the table.
  servingTip: Ladle it into bowls and eat it with spoons on a sticky night, halving the round fruit for young children.
  info: Hwachae is a family of Korean fruit punches, the older ones based on honey water or omija berries. Milk and soda is the modern favorite. Keep fresh kiwi and pineapple out of it, as they make milk bitter.
  illustrationSpec:
    colors: ['#FEDDE0', '#F9A5B2']
    texture: cloudy
    ice: cubed
    garnishes: [watermelon]
    inclusions: [strawberry, blueberry, peach]
    effects: [bubbles]

- id: es-buah
  name: Es Buah
  sourceId: traditional
  tags: [Punch, Zero proof, Tropical, Regional, Dessert]
  glass: Tumbler
  servings: 6
  prepMinutes: 50
  ingredients:
    - { name: cantaloupe, amount: 250, unit: g }
    - { name: papaya, amount: 200, unit: g, note: Ripe but firm }
    - { name: sweetened condensed milk, amount: 120, unit: ml }
    - { name: jackfruit, amount: 120, unit: g, note: Ripe }
    - { name: coconut jelly, amount: 180, unit: g }
    - { name: rose syrup, amount: 75, unit: ml }
    - { name: basil seeds, amount: 2, unit: tsp }
    - { name: water, amount: 660, unit: ml }
    - { name: crushed ice, unit: to_taste }
  steps:
    - Stir the basil seeds into the water in a large bowl and let them swell for 15 minutes.
    - Meanwhile, cut the cantaloupe and papaya into cubes the size of the coconut jelly, and the jackfruit into strips.
    - Add the fruit, jelly and rose syrup to the bowl and refrigerate for 30 minutes.
    - Ladle into glasses, mound with crushed ice and zigzag the condensed milk over the top.
  servingTip: Serve it with spoons as soon as the milk is on, next to a plate of vegetable fritters. Leave out the jelly and seeds for small children, who can choke on them.
  info: Indonesian for fruit ice, es buah appears at roadside stalls every afternoon in Ramadan, ready for breaking the fast. Red cocopandan syrup is the local sweetener, and rose syrup gives the same color with a different perfume.
  illustrationSpec:
    colors: ['#FDE3E4', '#F78CA4']
    texture: cloudy
    ice: crushed
    garnishes: [melon]
    inclusions: [coconut-jelly, seeds]

- id: tizana
  name: Tizana
  sourceId: traditional
  tags: [Punch, Zero proof, Tropical, Regional, Kid-friendly]
  glass: Pitcher
  servings: 8
  prepMinutes: 205
  ingredients:
    - { name: orange juice, amount: 840, unit: ml }
    - { name: grenadine, amount: 105, unit: ml }
    - { name: pineapple, amount: 250, unit: g, note: Peeled and cored }
    - { name: papaya, amount: 200, unit: g, note: Peeled and seeded }
    - { name: cantaloupe, amount: 200, unit: g, note: Flesh only }
    - { name: watermelon, amount: 200, unit: g, note: Seedless flesh }
    - { name: apple, amount: 150, unit: g, note: Cored }
    - { name: banana, amount: 120, unit: g }
    - { name: water, amount: 240, unit: ml, note: Cold }
  steps:
    - Mix the orange juice, grenadine and water in a wide-mouthed pitcher.
    - Dice the pineapple, papaya, cantaloupe, watermelon and apple no bigger than a fingertip, adding the juices from the board too.
    - Refrigerate for 3 hours, until the fruit is stained coral and the liquid tastes of all of it.
    - Dice in the banana last and stir before filling each glass.
  servingTip: Aim for half fruit and half juice in every cup, and save any that is left for breakfast.
  info: A big pot of tizana is a regular at children's birthdays in Venezuela. Any ripe fruit is welcome, as long as it is cut small enough to drink.
  illustrationSpec:
    colors: ['#FD9F4C', '#F0533E']
    texture: cloudy
    garnishes: [watermelon]
    inclusions: [pineapple, apple]

- id: sparkling-pear-punch
  name: Sparkling Pear Punch
  sourceId: original
  tags: [Punch, Zero proof, Sparkling, Fall, Spiced]
  glass: Punch bowl
  servings: 10
  prepMinutes: 85
  ingredients:
    - { name: pear nectar, amount: 1000, unit: ml }
    - { name: tonic water, amount: 480, unit: ml, note: Chilled }
    - { name: cardamom pods, amount: 8, unit: piece, note: Cracked }
    - { name: star anise, amount: 2, unit: piece }
    - { name: lemon juice, amount: 105, unit: ml }
    - { name: honey, amount: 2, unit: tbsp }
    - { name: soda water, amount: 480, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste, note: A large block }
    - {
        name: pear,
        amount: 1,
        unit: piece,
        note: 'Sliced lengthwise, to garnish',
        isOptional: true,
      }
  steps:
    - Bring a quarter of the pear nectar to a simmer with the honey, cardamom and star anise, then cover and steep for 15 minutes.
    - Strain into the remaining nectar, saving the star anise. Add the lemon juice and refrigerate for 1 hour.
    - Pour over the block of ice in a bowl and add the tonic water and soda water.
    - Float the pear slices and the star anise on the surface.
  servingTip: Offer it at a harvest dinner with blue cheese and walnuts.
  info: This has the flavors of a poached pear, with a dry edge from the tonic that makes it a punch for adults. Heating only part of the nectar draws out the spices without giving the whole bowl a cooked taste.
  illustrationSpec:
    colors: ['#F9F0C0', '#E8D382']
    texture: cloudy
    ice: block
    garnishes: [pear, star-anise]
    effects: [bubbles]
