- id: rum-punch
  name: Rum Punch
  sourceId: traditional
  tags: [Punch, Tropical, Classic, Summer, Make ahead]
  glass: Pitcher
  servings: 10
  prepMinutes: 70
  ingredients:
    - { name: dark rum, amount: 240, unit: ml }
    - { name: white rum, amount: 240, unit: ml }
    - { name: pineapple juice, amount: 600, unit: ml }
    - { name: orange juice, amount: 360, unit: ml }
    - { name: lime juice, amount: 150, unit: ml }
    - { name: grenadine, amount: 120, unit: ml }
    - { name: Angostura bitters, amount: 10, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: nutmeg, unit: to_taste, note: Freshly grated }
    - { name: orange, amount: 1, unit: piece, note: 'Wheels, to garnish', isOptional: true }
    - { name: lime, amount: 1, unit: piece, note: 'Wheels, to garnish', isOptional: true }
  steps:
    - Stir the lime juice and grenadine together in a large pitcher, then add both rums and the bitters.
    - Pour in the pineapple juice and orange juice and refrigerate for 1 hour.
    - Stir again, since the pineapple settles, and slip in the orange wheels and lime wheels.
    - Pour into glasses packed with ice and grate nutmeg over each.
  servingTip: Keep the ice in the glasses rather than the pitcher, and serve it with jerk chicken or salt fish fritters.
  info: The Caribbean rhyme runs one of sour, two of sweet, three of strong and four of weak. When the weak is fruit juice, as it is here, you need much less of the sweet. Bitters and nutmeg are what keep it from tasting like a soft drink.
  illustrationSpec:
    colors: ['#FB9B3C', '#E8502F']
    texture: cloudy
    dusting: nutmeg
    garnishes: [orange-wheel]
    inclusions: [orange, lime]

- id: champagne-punch
  name: Champagne Punch
  sourceId: traditional
  tags: [Punch, Sparkling, Classic, Holiday]
  glass: Punch bowl
  servings: 16
  prepMinutes: 75
  ingredients:
    - { name: sparkling wine, amount: 1500, unit: ml, note: 'Brut Champagne or similar, chilled' }
    - { name: cognac, amount: 180, unit: ml }
    - { name: orange liqueur, amount: 120, unit: ml }
    - { name: lemon juice, amount: 120, unit: ml }
    - { name: simple syrup, amount: 90, unit: ml }
    - { name: soda water, amount: 360, unit: ml, note: Chilled }
    - { name: orange, amount: 200, unit: g, note: Thinly sliced }
    - { name: ice, unit: to_taste, note: A large block or ring }
    - { name: raspberries, amount: 100, unit: g, note: To garnish, isOptional: true }
  steps:
    - Combine the cognac, orange liqueur, lemon juice and syrup with the orange slices and refrigerate for 1 hour.
    - Rinse the frost off the block of ice, as a rough surface strips out bubbles, and set it in a punch bowl with the base.
    - As the first guests arrive, pour the sparkling wine and soda water down the side of the bowl.
    - Draw the ladle through once and scatter the raspberries on top.
  servingTip: For a long New Year's Eve, mix half at a time so that the midnight cups still sparkle.
  info: Cava or crémant is the sensible choice, since lemon and cognac hide the finer points of Champagne. Freeze the ice in a cake pan the day before; small cubes would water the bowl down in twenty minutes.
  illustrationSpec:
    colors: ['#FCEBB0', '#F3C863']
    texture: clear
    ice: block
    inclusions: [orange, raspberry]
    effects: [bubbles]

- id: fish-house-punch
  name: Fish House Punch
  sourceId: traditional
  tags: [Punch, Classic, Citrus, Make ahead]
  glass: Punch bowl
  servings: 18
  prepMinutes: 200
  ingredients:
    - { name: Jamaican rum, amount: 540, unit: ml }
    - { name: cognac, amount: 270, unit: ml }
    - { name: peach liqueur, amount: 90, unit: ml }
    - { name: lemon juice, amount: 300, unit: ml }
    - { name: sugar, amount: 200, unit: g }
    - {
        name: lemon,
        amount: 450,
        unit: g,
        note: 'Whole fruit for the peel, plus wheels to garnish',
      }
    - { name: water, amount: 1200, unit: ml, note: Cold }
    - { name: ice, unit: to_taste, note: A large block }
  steps:
    - Pare the lemons in wide strips, pound the peels into the sugar and leave for 1 hour, until wet with their oil.
    - Add the lemon juice and water, stir until the sugar is gone and lift out the peels.
    - Pour in the rum, cognac and peach liqueur, cover and refrigerate for 2 hours.
    - Transfer to a bowl with the block of ice and float lemon wheels around it.
  servingTip: Use small cups and put out ham biscuits, because it is far stronger than it tastes.
  info: America's most famous punch belongs to the State in Schuylkill, a Philadelphia fishing club founded in 1732. It originally called for a dry, aged peach brandy; if you find one, use it in place of the liqueur and add a little more sugar.
  illustrationSpec:
    colors: ['#F0C167', '#D48E32']
    texture: cloudy
    ice: block
    garnishes: [lemon-wheel]
    inclusions: [lemon]

- id: jungle-juice
  name: Jungle Juice
  sourceId: traditional
  tags: [Punch, Fruity, Sweet, Summer]
  glass: Punch bowl
  servings: 20
  prepMinutes: 135
  ingredients:
    - { name: vodka, amount: 500, unit: ml }
    - { name: white rum, amount: 250, unit: ml }
    - { name: cranberry juice, amount: 1200, unit: ml }
    - { name: pineapple juice, amount: 720, unit: ml }
    - { name: orange juice, amount: 720, unit: ml }
    - { name: lime juice, amount: 120, unit: ml }
    - { name: lemon-lime soda, amount: 1000, unit: ml, note: Chilled }
    - { name: strawberries, amount: 400, unit: g, note: Sliced }
    - { name: orange, amount: 400, unit: g, note: Sliced }
    - { name: ice, unit: to_taste }
  steps:
    - Put the strawberries and orange slices in your largest bowl or a drink dispenser and pour the vodka and rum over them.
    - Add the cranberry, pineapple, orange and lime juices and chill for 2 hours.
    - Pour in the soda when the party starts and stir right to the bottom.
    - Ladle into cups of ice, with some fruit in each.
  servingTip: Put a label on the bowl saying what is in it, and set a pitcher of water next to it.
  info: The college party staple is much better when it is measured and given some lime. You will hardly taste the liquor, but each cup holds nearly a full standard drink, and the fruit soaks up its share.
  illustrationSpec:
    colors: ['#FA7F5A', '#E03549']
    texture: cloudy
    ice: cubed
    garnishes: [strawberry]
    inclusions: [strawberry, orange]
    effects: [bubbles]

- id: clarified-milk-punch
  name: Clarified Milk Punch
  sourceId: traditional
  tags: [Punch, Classic, Make ahead, After dinner]
  glass: Rocks
  servings: 10
  prepMinutes: 300
  ingredients:
    - { name: brandy, amount: 240, unit: ml }
    - { name: aged rum, amount: 240, unit: ml }
    - { name: whole milk, amount: 300, unit: ml, note: Cold }
    - { name: lemon juice, amount: 150, unit: ml }
    - { name: sugar, amount: 130, unit: g }
    - { name: black tea, amount: 2, unit: tsp }
    - { name: hot water, amount: 420, unit: ml }
    - { name: nutmeg, amount: 0.25, unit: tsp }
    - {
        name: lemon,
        amount: 170,
        unit: g,
        note: 'Whole fruit for the peel, plus twists to garnish',
      }
    - { name: ice, unit: to_taste, note: Large cubes }
  steps:
    - Steep the tea, lemon peel and nutmeg in the hot water for 5 minutes. Strain, dissolve the sugar in it and cool for 30 minutes.
    - Add the brandy, rum and lemon juice.
    - Put the milk in a large pitcher and pour the punch slowly into it, in that order. It will curdle; refrigerate it for 2 hours.
    - Ladle into a sieve lined with a large coffee filter. When the drips run clear, switch containers and return the cloudy part to the filter.
    - Let it drip in the refrigerator for about 2 hours without disturbing the curds, which do the real filtering.
    - Pour over large cubes of ice and finish with a lemon twist.
  servingTip: Bottle it a week ahead, and there is nothing to do at the party but pour.
  info: The curds carry off color and tannin, leaving a clear, silky punch that keeps for a month refrigerated. Benjamin Franklin sent a friend his recipe in 1763. It still contains whey, so warn anyone with a milk allergy.
  illustrationSpec:
    colors: ['#FBF0BE', '#F0D67E']
    texture: clear
    ice: block
    garnishes: [lemon-twist]

- id: chatham-artillery-punch
  name: Chatham Artillery Punch
  sourceId: traditional
  tags: [Punch, Sparkling, Classic, Holiday]
  glass: Punch bowl
  servings: 20
  prepMinutes: 80
  ingredients:
    - { name: bourbon, amount: 270, unit: ml }
    - { name: cognac, amount: 270, unit: ml }
    - { name: Jamaican rum, amount: 270, unit: ml }
    - { name: sparkling wine, amount: 750, unit: ml, note: 'Brut, chilled' }
    - { name: lemon juice, amount: 180, unit: ml }
    - { name: sugar, amount: 150, unit: g }
    - {
        name: lemon,
        amount: 450,
        unit: g,
        note: 'Whole fruit for the peel, plus wheels to garnish',
      }
    - { name: crushed ice, unit: to_taste }
  steps:
    - Seal the peel of the lemons in a jar with the sugar, shake it well and leave it somewhere warm for 1 hour.
    - Pour in the lemon juice, swirl until you have a syrup and discard the peel.
    - Half fill a punch bowl with crushed ice, add the syrup, bourbon, cognac and rum and stir for 1 minute.
    - Top with the sparkling wine and lemon wheels, and let it stand for 5 minutes before the first cup.
  servingTip: Save it for one grand toast at an oyster roast or a wedding, and see that nobody has to drive.
  info: Named for a Savannah militia company, this punch has had a reputation for flooring visitors since the 1800s. There is no water in it other than what melts, so the ice must be crushed and plentiful.
  illustrationSpec:
    colors: ['#F7D887', '#E0A343']
    texture: cloudy
    ice: crushed
    garnishes: [lemon-wheel]
    effects: [bubbles]

- id: regents-punch
  name: Regent's Punch
  sourceId: traditional
  tags: [Punch, Sparkling, Classic, Citrus]
  glass: Punch bowl
  servings: 14
  prepMinutes: 160
  ingredients:
    - { name: sparkling wine, amount: 750, unit: ml, note: 'Brut, chilled' }
    - { name: cognac, amount: 240, unit: ml }
    - { name: green tea, amount: 2, unit: tsp }
    - { name: pineapple, amount: 250, unit: g, note: 'Diced, plus pieces to garnish' }
    - { name: Jamaican rum, amount: 120, unit: ml }
    - { name: orange juice, amount: 150, unit: ml }
    - { name: lemon juice, amount: 90, unit: ml }
    - { name: sugar, amount: 110, unit: g }
    - {
        name: orange,
        amount: 260,
        unit: g,
        note: 'Whole fruit for the peel, plus wheels to garnish',
      }
    - { name: hot water, amount: 480, unit: ml }
    - { name: ice, unit: to_taste, note: A large block }
  steps:
    - Crush the pineapple and orange peel with the sugar and leave for 1 hour to form a fragrant syrup.
    - Brew the green tea in the water at 80°C (175°F) for 3 minutes and pour it off the leaves onto the fruit.
    - Cool for 20 minutes, add the orange juice, lemon juice, cognac and rum, then strain and chill for 1 hour.
    - Pour over the block of ice in a bowl, add the sparkling wine and garnish with fresh pineapple and orange wheels.
  servingTip: Bring out the best glasses and serve it before a formal dinner, with cheese straws.
  info: This was the favorite of the Prince Regent, later George IV, at a time when pineapple and green tea were both displays of wealth. Old recipes include Batavia arrack, and a pungent Jamaican rum comes closest.
  illustrationSpec:
    colors: ['#FBE594', '#EFB94A']
    texture: cloudy
    ice: block
    garnishes: [pineapple]
    inclusions: [pineapple, orange]
    effects: [bubbles]

- id: garrick-club-punch
  name: Garrick Club Punch
  aliases: [Garrick Club Gin Punch]
  sourceId: traditional
  tags: [Punch, Citrus, Sparkling, Summer, Classic]
  glass: Pitcher
  servings: 8
  prepMinutes: 40
  ingredients:
    - { name: gin, amount: 360, unit: ml }
    - { name: lemon juice, amount: 135, unit: ml }
    - { name: maraschino liqueur, amount: 60, unit: ml }
    - { name: sugar, amount: 50, unit: g }
    - {
        name: lemon,
        amount: 170,
        unit: g,
        note: 'Whole fruit for the peel, plus wheels to garnish',
      }
    - { name: soda water, amount: 720, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
  steps:
    - Muddle the lemon peel with the sugar and maraschino in a pitcher and let it stand for 30 minutes.
    - Add the lemon juice, stir until smooth, then pour in the gin and fish out the peel.
    - Add ice to the halfway mark and slide the lemon wheels down the sides.
    - Pour in the soda water, turn it over once with a long spoon and serve at once.
  servingTip: It suits a warm afternoon outdoors, with smoked salmon or cucumber sandwiches.
  info: London's Garrick Club was known for this in the 1830s, when iced soda water in punch was a novelty. It is a forerunner of the Tom Collins, with a dry cherry-stone note. Old Tom gin makes it rounder.
  illustrationSpec:
    colors: ['#FCFAE0', '#F4EDAE']
    texture: cloudy
    ice: cubed
    garnishes: [lemon-wheel]
    inclusions: [lemon]
    effects: [bubbles]

- id: bourbon-cider-punch
  name: Bourbon Cider Punch
  sourceId: original
  tags: [Punch, Fall, Spiced, Holiday]
  glass: Punch bowl
  servings: 12
  prepMinutes: 85
  ingredients:
    - { name: bourbon, amount: 480, unit: ml }
    - { name: apple cider, amount: 1200, unit: ml }
    - { name: ginger beer, amount: 600, unit: ml, note: Chilled }
    - { name: lemon juice, amount: 150, unit: ml }
    - { name: cinnamon stick, amount: 3, unit: piece }
    - { name: aromatic bitters, amount: 8, unit: dash }
    - { name: ice, unit: to_taste, note: A large block }
    - {
        name: apple,
        amount: 1,
        unit: piece,
        note: 'Sliced in rounds, to garnish',
        isOptional: true,
      }
  steps:
    - Boil about a third of the cider with the cinnamon sticks for 15 minutes, until it has cooked down by half.
    - Stir it into the remaining cider with the bourbon, lemon juice and bitters, and refrigerate for 1 hour.
    - Pour into a bowl over the block of ice, cinnamon and all.
    - Add the ginger beer and lay the apple rounds on the surface.
  servingTip: Set it up well away from the kitchen on Thanksgiving, so that guests can help themselves.
  info: Boiling down part of the cider sweetens the punch and concentrates the apple, with no syrup needed. Use cloudy, alcohol-free cider from the refrigerated case.
  illustrationSpec:
    colors: ['#E9AE58', '#BF722A']
    texture: cloudy
    ice: block
    garnishes: [apple]
    inclusions: [apple]
    effects: [bubbles]

- id: scorpion-bowl
  name: Scorpion Bowl
  sourceId: traditional
  tags: [Punch, Tiki, Citrus, Nutty]
  glass: Punch bowl
  servings: 4
  prepMinutes: 10
  ingredients:
    - { name: white rum, amount: 180, unit: ml }
    - { name: brandy, amount: 30, unit: ml }
    - { name: orgeat, amount: 60, unit: ml }
    - { name: orange juice, amount: 180, unit: ml }
    - { name: lemon juice, amount: 105, unit: ml }
    - { name: crushed ice, amount: 300, unit: g }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 4, unit: slice, note: 'Wheels, to garnish', isOptional: true }
    - { name: edible flowers, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Measure the rum, brandy, orgeat, orange juice and lemon juice into a blender and add the crushed ice.
    - Blend for just 5 seconds, so that it is frothy and still full of ice chips.
    - Pour everything into a wide, shallow bowl and add ice cubes to bring up the level.
    - Float the orange wheels and a flower in the middle, and give each person a long straw.
  servingTip: Put it in the center of a small table with spareribs and crab rangoon.
  info: Trader Vic made this the best known of the shared tiki drinks, and served it with a gardenia afloat. It is tarter and lighter than the versions in many restaurants, with almond in the finish.
  illustrationSpec:
    colors: ['#FEE39A', '#F9B74E']
    texture: cloudy
    ice: crushed
    garnishes: [orange-wheel]
    effects: [straw]

- id: erdbeerbowle
  name: Erdbeerbowle
  aliases: [German Strawberry Punch]
  sourceId: traditional
  tags: [Punch, Berry, Sparkling, Regional, Summer]
  glass: Punch bowl
  servings: 14
  prepMinutes: 165
  ingredients:
    - { name: strawberries, amount: 750, unit: g, note: Small and ripe }
    - { name: white wine, amount: 1500, unit: ml, note: 'Dry Riesling, chilled' }
    - { name: sparkling wine, amount: 750, unit: ml, note: Chilled }
    - { name: sugar, amount: 75, unit: g }
    - { name: lemon juice, amount: 30, unit: ml }
    - { name: mint, amount: 3, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Hull and quarter the strawberries into a glass bowl, fold in the sugar and lemon juice and leave for 30 minutes.
    - Pour on half of the white wine, cover and refrigerate for 2 hours, until the wine has turned pink.
    - Just before serving, add the rest of the white wine and then the sparkling wine.
    - Garnish with the mint and ladle out with plenty of berries.
  servingTip: Give everyone a cocktail pick for the fruit, and stand the bowl in a tub of ice rather than putting any in.
  info: Germans bring out the Bowle for garden parties when the local strawberries ripen. Do not start it the night before, or the berries will be gray and soft by the time that guests see them.
  illustrationSpec:
    colors: ['#FCC0AE', '#F4726F']
    texture: clear
    garnishes: [strawberry]
    inclusions: [strawberry, mint]
    effects: [bubbles]

- id: kalte-ente
  name: Kalte Ente
  sourceId: traditional
  tags: [Punch, Sparkling, Citrus, Regional, Aperitif]
  glass: Pitcher
  servings: 8
  prepMinutes: 35
  ingredients:
    - { name: white wine, amount: 750, unit: ml, note: 'Mosel Riesling, chilled' }
    - { name: sparkling wine, amount: 375, unit: ml, note: Chilled }
    - { name: lemon, amount: 100, unit: g, note: 'Large, unwaxed' }
    - { name: sugar, amount: 1.5, unit: tbsp }
  steps:
    - Peel the lemon in one long spiral, cutting shallowly so that no white comes with it.
    - Squeeze half of the peeled fruit into a cold glass pitcher, dissolve the sugar in the juice and add the white wine.
    - Hang the spiral in the wine from the rim and refrigerate for 25 minutes.
    - Pour the sparkling wine in over the peel, and take the peel out after the first round.
  servingTip: Pour it on a May evening with white asparagus and ham.
  info: The name is German for cold duck, and is said to be a pun on kaltes Ende, a cold end to a meal. It is the driest of the wine punches, flavored by little more than lemon oil, so use a wine you would drink plain.
  illustrationSpec:
    colors: ['#FCF7CF', '#F2E48E']
    texture: clear
    garnishes: [lemon-twist]
    effects: [bubbles]

- id: soupe-champenoise
  name: Soupe Champenoise
  sourceId: traditional
  tags: [Punch, Sparkling, Aperitif, Regional, Citrus]
  glass: Coupe
  servings: 8
  prepMinutes: 70
  ingredients:
    - { name: sparkling wine, amount: 750, unit: ml, note: 'Champagne or crémant, well chilled' }
    - { name: Cointreau, amount: 105, unit: ml }
    - { name: lemon juice, amount: 105, unit: ml }
    - { name: simple syrup, amount: 105, unit: ml }
    - { name: raspberries, amount: 8, unit: piece, note: 'Frozen, to garnish', isOptional: true }
  steps:
    - Strain the lemon juice into a tureen or salad bowl and stir in the Cointreau and syrup.
    - Refrigerate the bowl for 1 hour, as nothing else will keep the drink cold.
    - At the last moment, pour in the sparkling wine over the back of the ladle to hold down the foam.
    - Ladle into coupes and drop a frozen raspberry into each.
  servingTip: Serve it as the apéritif, with warm gougères.
  info: A fixture of French weddings and family parties, it is remembered without a recipe as one ladle of each thing per bottle. Around Angers, where Cointreau is made, it is mixed with Loire bubbles and called soupe angevine.
  illustrationSpec:
    colors: ['#FDF8D6', '#F7E9A0']
    texture: cloudy
    garnishes: [raspberry]
    effects: [bubbles]

- id: daniel-websters-punch
  name: Daniel Webster's Punch
  sourceId: traditional
  tags: [Punch, Classic, Winter, Holiday]
  glass: Punch bowl
  servings: 20
  prepMinutes: 175
  ingredients:
    - { name: red wine, amount: 750, unit: ml, note: Bordeaux or similar }
    - { name: oloroso sherry, amount: 360, unit: ml }
    - { name: cognac, amount: 300, unit: ml }
    - { name: Jamaican rum, amount: 300, unit: ml }
    - { name: black tea, amount: 1, unit: tbsp }
    - { name: hot water, amount: 720, unit: ml }
    - { name: lemon juice, amount: 240, unit: ml }
    - { name: sugar, amount: 220, unit: g }
    - { name: lemon, amount: 340, unit: g, note: Whole fruit for the peel }
    - { name: sparkling wine, amount: 375, unit: ml, note: Chilled }
    - { name: pineapple, amount: 250, unit: g, note: Sliced }
    - { name: strawberries, amount: 150, unit: g, note: Halved }
    - { name: ice, unit: to_taste, note: A large block }
  steps:
    - Rub the lemon peel into the sugar in a large pot and set it aside for 30 minutes.
    - Steep the tea in the hot water for 5 minutes, strain it onto the sugar and stir to dissolve. Remove the peel.
    - Add the lemon juice, red wine, sherry, cognac and rum, followed by the pineapple and strawberries.
    - Refrigerate for 2 hours, so that the fruit perfumes the wine.
    - Empty it into a punch bowl with the block of ice and finish with the sparkling wine.
  servingTip: It has the weight for a December buffet of roast beef and aged cheese.
  info: Several punches carry the name of the Massachusetts senator, and this one descends from a bar manual of 1869. Dry oloroso gives it a taste of walnuts and dried fruit; a sweet cream sherry would make it heavy.
  illustrationSpec:
    colors: ['#B8443C', '#781C26']
    texture: clear
    ice: block
    garnishes: [pineapple]
    inclusions: [strawberry, pineapple]
    effects: [bubbles]

- id: subak-soju
  name: Subak Soju
  aliases: [Watermelon Soju]
  sourceId: traditional
  tags: [Punch, Fruity, Summer, Regional, Low alcohol]
  glass: Punch bowl
  servings: 6
  prepMinutes: 20
  ingredients:
    - { name: watermelon, amount: 1200, unit: g, note: Flesh from a well-chilled half }
    - { name: soju, amount: 360, unit: ml, note: Chilled }
    - { name: lemon-lime soda, amount: 240, unit: ml, note: Chilled }
    - { name: lime juice, amount: 30, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: mint, amount: 2, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Scoop the flesh from the watermelon half, leaving a thick wall, and seat the shell in a bowl so that it cannot roll.
    - Purée the flesh for 20 seconds, pass it through a sieve and skim off the foam.
    - Mix the juice with the soju and lime juice and pour it back into the shell.
    - Add the soda, a few handfuls of ice and the mint.
  servingTip: Ladle it into small glasses for one another, with Korean fried chicken or spicy rice cakes.
  info: Subak means watermelon, and Korean bars bring this to the table in the rind. Soju all but disappears in the juice, so keep count of your cups. Buy the plain green-bottle kind, as flavored ones are too sweet.
  illustrationSpec:
    colors: ['#FC98A0', '#F25068']
    texture: cloudy
    ice: cubed
    garnishes: [watermelon]
    inclusions: [mint]
    effects: [bubbles]
